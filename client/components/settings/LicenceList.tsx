import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useLocale } from '@/locales/locale';
import { spokenLabel } from '@/locales/phrases';

import licences from '../../../assets/licences.json';
import { AppText } from '../AppText';
import { CardList } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { usePageContent } from '../Page';
import { Touchable } from '../Touchable';

/** Package names and web addresses are long words that cannot wrap. */
const MAX_SCALE = 1.3;

function Licence({ name, licence, text: indexes }: (typeof licences.packages)[number]) {
  const [open, setOpen] = useState(false);
  const text = indexes.map((index) => licences.paragraphs[index]).join('\n\n');
  const names = (
    <Column fill>
      <AppText weight="semibold" maxScale={MAX_SCALE}>
        {name}
      </AppText>
      <AppText size="small" maxScale={MAX_SCALE} color="secondary">
        {licence}
      </AppText>
    </Column>
  );
  return (
    <CardList>
      {text ? (
        <Touchable
          label={spokenLabel(name, licence)}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.row}
        >
          {names}
          <Icon name={open ? 'chevron-up' : 'chevron-down'} />
        </Touchable>
      ) : (
        <Row accessible style={styles.row}>
          {names}
        </Row>
      )}
      {open && (
        <AppText selectable size="caption" color="secondary" style={styles.text}>
          {text}
        </AppText>
      )}
    </CardList>
  );
}

export function LicenceList() {
  const { t } = useLocale();
  return (
    <FlatList
      data={licences.packages}
      keyExtractor={({ name }) => name}
      windowSize={5}
      contentContainerStyle={usePageContent('screenEdge')}
      ListHeaderComponent={
        <AppText size="small" color="secondary">
          {t('settings.licencesBody')}
        </AppText>
      }
      renderItem={({ item }) => <Licence {...item} />}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: 14,
  },
  text: { padding: 14 },
});
