import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FileNameField } from '../../components/files/FileNameField';
import { FormSection } from './FormSection';

interface OutputNameSectionProps {
  name: string;
  defaultName: string;
  extension: string;
  onChange(name: string): void;
}

export function OutputNameSection({
  name,
  defaultName,
  extension,
  onChange,
}: OutputNameSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormSection heading={t('files.fileName')}>
      <FileNameField
        isLabelHidden
        extension={extension}
        value={name}
        placeholder={defaultName}
        onChangeText={onChange}
      />
    </FormSection>
  );
}
