import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/LocaleProvider';
import { sumInputBytes } from '../../../jobs/inputRules';
import { TOOLS } from '../../../jobs/tools';
import { FormSection } from '../FormSection';
import { toolStyles } from '../toolStyles';
import { InputNotices } from './InputNotices';
import { InputSourceButtons } from './InputSourceButtons';
import { SingleInputCard } from './SingleInputCard';
import type { InputListProps } from './useInputList';

interface InputSectionProps extends InputListProps {
  hasInputEdits: boolean;
}

/** The only input of a tool, or the header above the list of its several inputs. */
export function InputSection({ toolId, inputList, hasInputEdits }: InputSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { list, inputs } = inputList;
  const { kind, maxCount } = TOOLS[toolId].inputs;

  if (maxCount === 1) {
    return (
      <View style={styles.singleInput}>
        {inputs.map((input) => (
          <SingleInputCard key={input.id} input={input} list={list} hasEdits={hasInputEdits} />
        ))}
        <InputNotices toolId={toolId} inputList={inputList} />
      </View>
    );
  }

  const totals = { count: inputs.length, size: formatFileSize(sumInputBytes(inputs)) };
  return (
    <FormSection
      heading={t(kind === 'pdf' ? 'tools.inputs.pdfCount' : 'tools.inputs.photoCount', totals)}
    >
      <View style={toolStyles.buttonRow}>
        <InputSourceButtons toolId={toolId} inputList={inputList} />
      </View>
      <InputNotices toolId={toolId} inputList={inputList} />
    </FormSection>
  );
}

const styles = StyleSheet.create({ singleInput: { gap: 8 } });
