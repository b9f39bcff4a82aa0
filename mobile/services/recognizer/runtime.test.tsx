import { act, render } from '@testing-library/react-native';
import { RuntimeView, startRuntime } from './runtime';
import { injectJavaScript, postFromPage, queryWebView } from '../../test/webView';

function startPage(onMessage) {
  let runtime;
  act(() => void (runtime = startRuntime((message) => onMessage(message))));
  postFromPage('$$register_dom_imperative_handle_props', ['identifyPhoto']);
  return runtime;
}

it('passes messages and photos over the bridge, also after a restart', async () => {
  render(<RuntimeView />);
  for (const base64 of ['Zmlyc3Q=', 'c2Vjb25k']) {
    expect(queryWebView()).toBeNull();
    const onMessage = jest.fn();
    const runtime = startPage(onMessage);
    postFromPage('$$native_action', { uid: '1', actionId: 'onMessage', args: [{ type: 'ready' }] });
    expect(onMessage.mock.calls).toEqual([[{ type: 'ready' }]]);

    await act(async () => runtime.sendPhoto({ base64: async () => base64 }));
    expect(injectJavaScript).toHaveBeenLastCalledWith(expect.stringContaining(`identifyPhoto("${base64}")`));
    act(runtime.stop);
  }
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])('reports a failure %s', (eventName) => {
  render(<RuntimeView />);
  const onMessage = jest.fn();
  const runtime = startPage(onMessage);
  queryWebView().props[eventName]();
  expect(onMessage.mock.calls).toMatchObject([[{ type: 'failure' }]]);
  act(runtime.stop);
});
