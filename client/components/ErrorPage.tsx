import { Component, type PropsWithChildren } from 'react';

import { useLocale } from '@/locales/locale';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Page, PageScroll } from './Page';

interface Props {
  cause: 'unreadable' | 'newer' | 'crash';
  onRetry(): void;
}

/** Replaces the whole app after an error that it cannot recover from. */
export function ErrorPage({ cause, onRetry }: Props) {
  const { t } = useLocale();
  return (
    <Page footer={<Button label={t('common.retry')} onPress={onRetry} />}>
      <PageScroll foot="footer">
        <EmptyState
          icon="alert-triangle"
          title={t(`errors.${cause}Title`)}
          body={t(`errors.${cause}Body`)}
        />
      </PageScroll>
    </Page>
  );
}

export class ErrorBoundary extends Component<PropsWithChildren<{ onError(error: unknown): void }>> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return <ErrorPage cause="crash" onRetry={() => this.setState({ crashed: false })} />;
  }
}
