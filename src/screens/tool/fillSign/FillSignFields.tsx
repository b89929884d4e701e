import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { AppText } from '../../../components/display/AppText';
import { Card } from '../../../components/layout/Card';
import type { FillEdits, FormField } from '../../../pdf/fill/fillModel';
import { FormSection } from '../FormSection';
import { Notice } from '../Notice';
import type { OptionsProps } from '../options/optionsProps';
import { toolStyles } from '../toolStyles';
import { getFieldValue } from './editHistory';
import { findFieldSignature } from './placedItems';
import { useFillableDocument } from './useFillableDocument';

const MAX_LISTED_FIELD_COUNT = 5;

function isFieldFilled(edits: FillEdits, field: FormField): boolean {
  if (field.kind !== 'signature') return getFieldValue(edits, field).length > 0;
  return field.widgets.some((widget) => findFieldSignature(edits.items, widget));
}

/** What has been entered, and how to save it. */
export function FillSignFields({
  input,
  options,
  onChange,
  onOpenStep,
}: OptionsProps<'fillSign'>): ReactNode {
  const { t } = useTranslation();
  const { edits, isFinal } = options;
  const fields = useFillableDocument(input).data?.fields ?? [];
  const blankFields = fields.filter((field) => !isFieldFilled(edits, field));
  const missingLabels = blankFields.filter((field) => field.isRequired).map(({ label }) => label);
  if (missingLabels.length > MAX_LISTED_FIELD_COUNT)
    missingLabels.splice(MAX_LISTED_FIELD_COUNT, Infinity, '…');

  return (
    <FormSection heading={t('tools.fillSign.summary.heading')}>
      {missingLabels.length > 0 && (
        <Notice
          tone="warning"
          message={t('tools.fillSign.summary.missing', { labels: missingLabels.join(', ') })}
        />
      )}
      <Card style={toolStyles.fields}>
        {fields.length > 0 && (
          <SwitchRow
            label={t('tools.fillSign.final')}
            help={t('tools.fillSign.finalHelp')}
            value={isFinal}
            onChange={(value) => onChange({ isFinal: value })}
          />
        )}
        <View>
          {fields.length > 0 && (
            <AppText>
              {t('tools.fillSign.summary.fields', {
                filled: fields.length - blankFields.length,
                total: fields.length,
              })}
            </AppText>
          )}
          <AppText>{t('tools.fillSign.summary.items', { total: edits.items.length })}</AppText>
        </View>
        <Button
          variant="secondary"
          icon={Pencil}
          label={t('tools.fillSign.summary.edit')}
          onPress={onOpenStep}
        />
      </Card>
    </FormSection>
  );
}
