import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { ChipRow } from '../../../components/controls/ChipRow';
import { AppText } from '../../../components/display/AppText';
import { ErrorState } from '../../../components/display/ErrorState';
import { Spinner } from '../../../components/display/Spinner';
import { Sheet } from '../../../components/overlays/Sheet';
import {
  useVersionChanges,
  useVersionText,
  type VersionLocation,
} from '../../../hooks/noteVersionData';
import { useFormatters } from '../../../i18n/LocaleProvider';
import type { NoteVersion } from '../../../records/noteVersion';
import { GUTTER } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteProvider';
import { PassageText } from './PassageText';
import { splitPassage } from './splitPassage';

interface VersionSheetProps {
  location: VersionLocation;
  onRestore(version: NoteVersion): Promise<void>;
  onCopy(version: NoteVersion): Promise<void>;
  onClose(): void;
}

const VIEWS = ['changes', 'fullText'] as const;

type VersionView = (typeof VIEWS)[number];

function VersionContent({ location, onRestore, onCopy }: VersionSheetProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { data, error, refetch } = useVersionChanges(location);
  const { data: fullText = '' } = useVersionText(location);
  const [view, setView] = useState<VersionView>('changes');
  const rows = useMemo(() => {
    if (!data) return [];
    return view === 'changes'
      ? data.passages.flatMap(splitPassage)
      : splitPassage([{ kind: 'unchanged', text: fullText }]);
  }, [data, fullText, view]);

  if (error) return <ErrorState title={t('versions.unreadable')} error={error} onRetry={refetch} />;
  if (!data) return <Spinner label={t('common.loading')} style={styles.spinner} />;
  const { version, passages } = data;
  return (
    <>
      <ChipRow<VersionView>
        label={t('versions.view')}
        options={VIEWS.map((value) => ({ value, label: t(`versions.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <FlatList
        key={view}
        tabIndex={0}
        data={rows}
        initialNumToRender={4}
        renderItem={({ item }) => <PassageText passage={item} />}
        ListHeaderComponent={
          <>
            {view === 'fullText' && version.title !== '' && (
              <AppText variant="header">{version.title}</AppText>
            )}
            {view === 'changes' && passages.length === 0 && (
              <AppText color="secondaryText">{t('versions.noTextChanges')}</AppText>
            )}
          </>
        }
        contentContainerStyle={styles.list}
      />
      <View style={[styles.footer, { borderColor: palette.border }]}>
        <Button
          variant="secondary"
          label={t('versions.copy')}
          onPress={() => onCopy(version)}
          style={styles.button}
        />
        <Button
          label={t('versions.restore')}
          onPress={() => onRestore(version)}
          style={styles.button}
        />
      </View>
    </>
  );
}

export function VersionSheet(props: VersionSheetProps): ReactNode {
  const { formatDateTime } = useFormatters();
  const title = formatDateTime(props.location.entry.updatedAt);
  return (
    <Sheet title={title} hasOwnScroll isFullHeight onClose={props.onClose}>
      <VersionContent {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: 48 },
  list: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: 1,
  },
  button: { flexGrow: 1 },
});
