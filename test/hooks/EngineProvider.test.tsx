import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import type { WebViewHostProps } from '../../src/device/webViewHost';
import { EngineProvider, useRenderer } from '../../src/hooks/EngineProvider';
import { openEmptyHtmlPack as openAssetPack } from '../support/inProcessEngine';

function renderProvider() {
  const mountedHosts = new Set<WebViewHostProps>();
  function Host(props: WebViewHostProps): null {
    useEffect(() => {
      mountedHosts.add(props);
      return () => void mountedHosts.delete(props);
    }, [props]);
    return null;
  }
  const { result } = renderHook(useRenderer, {
    wrapper: ({ children }) => (
      <EngineProvider device={{ WebViewHost: Host, openAssetPack }}>{children}</EngineProvider>
    ),
  });
  const onFailure = jest.fn();

  return {
    mountedHosts,
    onFailure,
    startOperation: () =>
      act(
        async () =>
          void result.current.drawTextMask({ text: 'Ж', pixelsPerEm: 20 }).catch(onFailure),
      ),
    crashHost: () => act(async () => mountedHosts.forEach((host) => host.onCrash())),
  };
}

test('mounts the host only on first use', async () => {
  const { mountedHosts, startOperation } = renderProvider();
  expect(mountedHosts.size).toBe(0);

  await startOperation();

  await waitFor(() => expect(mountedHosts.size).toBe(1));
});

test('a crash fails the pending operation and unmounts the host', async () => {
  const { mountedHosts, onFailure, startOperation, crashHost } = renderProvider();
  await startOperation();

  await crashHost();

  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'startFailed' }));
  expect(mountedHosts.size).toBe(0);
});

test('the next use after a crash mounts a new host', async () => {
  const { mountedHosts, startOperation, crashHost } = renderProvider();
  await startOperation();
  await crashHost();

  await startOperation();

  await waitFor(() => expect(mountedHosts.size).toBe(1));
});
