import type { PrivacyPolicy } from './policy';

export const pt: PrivacyPolicy = {
  languageName: 'Português',
  title: 'Política de Privacidade do Surerise',
  summary:
    'O Surerise não coleta nada. Não tem conta, servidor, anúncios, análise de uso nem rastreamento.',
  sections: [
    {
      heading: 'O que fica no telefone',
      body: 'Os seus alarmes, o Histórico de manhãs e o estado do período grátis ou da compra. Eles ficam fora do backup na nuvem, e nós não podemos vê-los.',
    },
    {
      heading: 'Localização',
      body: 'Só se você ativar “Usar localização uma vez”, o Surerise lê a sua localização aproximada uma única vez, arredonda para cerca de um quilômetro e a usa para calcular o nascer do sol. Ela nunca sai do telefone. Ao desativar a opção, ela é apagada.',
    },
    {
      heading: 'Movimento',
      body: 'O sensor de movimento serve apenas para contar quantas vezes você agita o telefone na confirmação. As leituras não são guardadas.',
    },
    {
      heading: 'O registro',
      body: 'O Surerise guarda no telefone um registro dos últimos 200 toques, paradas e erros, sem nomes de alarmes nem lugares. Ele só sai do telefone em um e-mail para o suporte, que você vê e pode editar antes de enviar.',
    },
    {
      heading: 'O que você compartilha',
      body: 'A imagem da semana é criada no telefone e vai apenas para onde você a enviar. Se escrever para o suporte, recebemos o seu endereço e a mensagem e os usamos só para ajudar você. Nós os apagamos a seu pedido.',
    },
    {
      heading: 'Compras',
      body: 'A loja de apps do telefone cuida da compra e do pedido de avaliação, segundo a política de privacidade dela. O Surerise só sabe se você fez a compra e nunca vê os seus dados de pagamento.',
    },
    {
      heading: 'Apagar os seus dados',
      body: 'Ao apagar o app, os dados dele são apagados. No iPhone, a data de início do período grátis permanece nas Chaves.',
    },
  ],
  contact: { heading: 'Dúvidas', body: 'Escreva para nós. Cada mensagem é lida por uma pessoa.' },
  published: 'Esta política também está publicada em',
  updated: 'Última atualização: janeiro de 2027',
};
