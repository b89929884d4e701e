import '../support/native/installNativeModules';

import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { PressGuard } from '../../src/components/controls/PressGuard';
import { FileSearchField } from '../../src/components/files/FileSearchField';
import { createQueryClient } from '../../src/hooks/queryCache';
import { StorageContext } from '../../src/hooks/services';
import { useFileSearch } from '../../src/hooks/useFileSearch';
import { LocaleProvider } from '../../src/i18n/LocaleProvider';
import { PaletteProvider } from '../../src/theme/PaletteProvider';
import { MemoryStorage } from '../support/MemoryStorage';
import { addOutputFile } from '../support/recordBuilders';

function ConnectedField({ files, onChange }) {
  const { prefetchResults } = useFileSearch(files, '');
  return (
    <FileSearchField
      query=""
      prefetchResults={prefetchResults}
      onChange={onChange}
      onFocusChange={() => {}}
    />
  );
}

/** The preview of the only file, Lease.pdf, loads when `settlePreview` is called. */
async function renderField() {
  const storage = new MemoryStorage();
  const file = await addOutputFile(storage, { name: 'Lease', kind: 'pdf' });
  let settlePreview: (result: Promise<undefined>) => void;
  const preview = new Promise<undefined>((resolve) => (settlePreview = resolve));
  jest.spyOn(storage, 'getFilePreview').mockReturnValue(preview);
  const onChange = jest.fn();
  render(
    <QueryClientProvider client={createQueryClient()}>
      <StorageContext value={storage}>
        <PaletteProvider theme="light">
          <LocaleProvider language="en" deviceTags={['en']}>
            <PressGuard>
              <ConnectedField files={[file]} onChange={onChange} />
            </PressGuard>
          </LocaleProvider>
        </PaletteProvider>
      </StorageContext>
    </QueryClientProvider>,
  );
  return {
    onChange,
    typeQuery: (query: string) =>
      act(async () => fireEvent.changeText(screen.getByRole('searchbox'), query)),
    settlePreview: (result: Promise<undefined>) => act(async () => settlePreview(result)),
  };
}

beforeEach(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test('shows the typed text while its results load', async () => {
  const { onChange, typeQuery } = await renderField();

  await typeQuery('lea');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('lea');
  expect(onChange).not.toHaveBeenCalled();
});

test('a slow query does not replace a later one', async () => {
  const { onChange, typeQuery, settlePreview } = await renderField();
  await typeQuery('lea');
  await typeQuery('leaf');

  await settlePreview(Promise.resolve(undefined));

  expect(onChange.mock.calls).toEqual([['leaf']]);
});

test('reports a query whose results fail to load', async () => {
  const { onChange, typeQuery, settlePreview } = await renderField();
  await typeQuery('lea');

  await settlePreview(Promise.reject(new Error('database is locked')));

  expect(onChange.mock.calls).toEqual([['lea']]);
});
