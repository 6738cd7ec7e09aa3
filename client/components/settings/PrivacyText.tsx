import { ScrollView } from 'react-native';

import { space } from '@/constants/theme';
import { useLocale } from '@/locales/locale';
import { privacyPolicies } from '@/locales/privacy';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Layout';
import { usePageContent } from '../Page';

interface Props {
  supportAddress: string;
  privacyUrl: string;
}

export function PrivacyText({ supportAddress, privacyUrl }: Props) {
  const { summary, sections, contact, published, updated } = privacyPolicies[useLocale().language];
  return (
    <ScrollView tabIndex={0} contentContainerStyle={usePageContent('screenEdge')}>
      <Card lead>
        <AppText size="heading">{summary}</AppText>
      </Card>
      {[...sections, contact].map((section) => (
        <Card key={section.heading}>
          <AppText role="heading" aria-level={2} weight="heavy" maxScale={1.6}>
            {section.heading}
          </AppText>
          <AppText size="small" color="secondary">
            {section.body}
          </AppText>
          {section === contact && (
            <AppText selectable weight="heavy" maxScale={1} color="orange">
              {supportAddress}
            </AppText>
          )}
        </Card>
      ))}
      <Column center gap={space.xs}>
        <AppText center selectable size="caption" maxScale={1.3} color="secondary">
          {`${published}\n${privacyUrl}`}
        </AppText>
        <AppText center size="caption" color="secondary">
          {updated}
        </AppText>
      </Column>
    </ScrollView>
  );
}
