import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../../../i18n/describeError';
import { useFormatters } from '../../../i18n/LocaleProvider';
import type { InputRejection } from '../../../jobs/InputList';
import { LARGE_FILE_BYTES, LARGE_TOTAL_BYTES, listInputWarnings } from '../../../jobs/inputRules';
import { Notice } from '../Notice';
import type { InputListProps } from './useInputList';

function groupFileNamesByMessage(rejections: InputRejection[], t: TFunction): [string, string[]][] {
  const groups = new Map<string, string[]>();
  for (const { fileName, error } of rejections) {
    const message = describeError(error, t, { namesFile: false });
    groups.set(message, [...(groups.get(message) ?? []), fileName]);
  }
  return [...groups];
}

/** The files that were refused, and the warnings about those that were added. */
export function InputNotices({ toolId, inputList }: InputListProps): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();

  return (
    <>
      {groupFileNamesByMessage(inputList.rejections, t).map(([message, fileNames]) => (
        <Notice key={message} tone="error" title={fileNames.join(', ')} message={message} />
      ))}
      {listInputWarnings(toolId, inputList.inputs).map(({ code, inputs }) => (
        <Notice
          key={code}
          tone={code === 'passwordKept' ? 'info' : 'warning'}
          message={t(`tools.warnings.${code}`, {
            count: inputs.length,
            name: inputs[0]?.name,
            fileLimit: formatFileSize(LARGE_FILE_BYTES),
            totalLimit: formatFileSize(LARGE_TOTAL_BYTES),
          })}
        />
      ))}
    </>
  );
}
