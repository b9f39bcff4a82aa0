import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import MapView, { Marker } from 'react-native-maps';
import { createFakeServices, pressControl } from '../test/renderApp';
import { renderWithFinds } from '../test/renderWithFinds';
import { injectJavaScript, postFromPage, queryWebView } from '../test/webView';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: { extra: {} } } };
});

const KEW_OAK = { label: 'Kew oak', lat: 51.4787, lng: -0.2956 };
const FORTINGALL_YEW = { label: 'Fortingall', speciesId: 'taxus-baccata', lat: 56.5982, lng: -4.0509 };

function setHasMapsKey(hasKey) {
  Constants.expoConfig.extra.hasGoogleMapsKey = { android: hasKey, ios: hasKey };
}

async function emitMapReady() {
  const map = await screen.findByTestId('google-map');
  fireEvent(map, 'mapReady', { nativeEvent: {} });
  return map;
}

function emitRegion(map, { lat, lng }, span) {
  const region = { latitude: lat, longitude: lng, latitudeDelta: span, longitudeDelta: span };
  fireEvent(map, 'regionChangeComplete', { nativeEvent: { region } });
}

describe('with a Maps key', () => {
  beforeEach(() => {
    setHasMapsKey(true);
    jest.spyOn(MapView.prototype, 'pointForCoordinate').mockResolvedValue({ x: 100, y: 200 });
  });

  it('draws image markers on a Google map, and opens the Find behind one', async () => {
    await renderWithFinds('Map', [KEW_OAK, KEW_OAK, FORTINGALL_YEW]);
    await emitMapReady();
    expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
      provider: 'google',
      userInterfaceStyle: 'light',
    });
    const markers = screen.UNSAFE_getAllByType(Marker);
    expect(markers.map(({ props }) => [Boolean(props.icon ?? props.image), props.children])).toEqual([
      [true, undefined],
      [true, undefined],
    ]);

    await pressControl(/^Pin:.*Fortingall/);
    await pressControl('Open find');
    expect(await screen.findByLabelText('Label')).toHaveDisplayValue('Fortingall');
  });

  it('zooms to a cluster, and lists the Finds of one that cannot split', async () => {
    const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion');
    await renderWithFinds('Map', [
      KEW_OAK,
      KEW_OAK,
      { label: 'Neighbour', lat: 51.479, lng: -0.295 },
      FORTINGALL_YEW,
    ]);
    const map = await emitMapReady();

    await pressControl('Group of 3 finds');
    const [region] = animateToRegion.mock.lastCall;
    await act(async () => fireEvent(map, 'regionChangeComplete', { nativeEvent: { region } }));
    expect(screen.getByLabelText(/^Pin:.*Neighbour/)).toBeOnTheScreen();

    await pressControl('Group of 2 finds');
    expect(await screen.findAllByTestId('find-row')).toHaveLength(2);
  });

  it('appends new markers and never reorders the others, as react-native-maps requires', async () => {
    const finds = [0, 1, 2].map((index) => ({ label: `Tree ${index}`, lat: 51 + index, lng: -1 }));
    await renderWithFinds('Map', finds);
    const map = await emitMapReady();
    const listLatitudes = () =>
      screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.coordinate.latitude);

    for (const find of finds) {
      await act(async () => emitRegion(map, find, 0.1));
      expect(listLatitudes()).toEqual([find.lat]);
      await act(async () => emitRegion(map, finds[1], 3));
      expect(listLatitudes()).toHaveLength(3);
      expect(listLatitudes()[0]).toBe(find.lat);
    }
  });

  it('names the pins at street scale only', async () => {
    await renderWithFinds('Map', [KEW_OAK, FORTINGALL_YEW]);
    const map = await emitMapReady();
    const queryName = () => screen.queryByText(/oak\s+Kew oak/i, { includeHiddenElements: true });

    await act(async () => emitRegion(map, KEW_OAK, 0.005));
    expect(queryName()).not.toBeNull();
    await act(async () => emitRegion(map, KEW_OAK, 0.1));
    expect(queryName()).toBeNull();
  });

  it('with location denied, starts the pin editor on the UK and saves a dragged pin', async () => {
    const services = createFakeServices();
    services.location.permission.state = 'denied';
    const { readStoredFinds } = await renderWithFinds(
      'Collection',
      [{ lat: undefined, lng: undefined }],
      services,
    );
    fireEvent.press(await screen.findByTestId('find-row'));
    await pressControl('Add a pin');
    const map = await emitMapReady();
    expect(screen.UNSAFE_getByType(MapView).props.initialRegion.latitude).toBeCloseTo(55.35);

    fireEvent(map, 'press', { nativeEvent: { coordinate: { latitude: 52, longitude: -1 } } });
    expect(screen.getByText(/±\d+\skm/)).toBeOnTheScreen();
    emitRegion(map, { lat: 52.1, lng: -1.1 }, 0.005);
    fireEvent(screen.getByTestId('active-pin'), 'dragEnd', {
      nativeEvent: { coordinate: { latitude: 52.1, longitude: -1.1 } },
    });
    await pressControl('Use this position');
    await pressControl('Save');
    await screen.findByText('Changes saved');
    expect(readStoredFinds()).toMatchObject([{ lat: 52.1, lng: -1.1, accuracyM: 5, positionSource: 'user' }]);
  });
});

it('without a Maps key, runs the web map in a WebView, and bridges its pins, tiles and zoom', async () => {
  setHasMapsKey(false);
  const services = createFakeServices();
  services.mapTiles.readTile.mockResolvedValue(Uint8Array.of(1, 2, 3));
  await renderWithFinds('Map', [KEW_OAK, FORTINGALL_YEW], services);
  await screen.findByTestId('web-view');
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  const callAction = (actionId, ...args) =>
    act(async () => postFromPage('$$native_action', { uid: '1', actionId, args }));
  const expectScript = (text) => expect(injectJavaScript).toHaveBeenCalledWith(expect.stringContaining(text));

  await callAction('readTileBase64', '14/8178/5450', 7);
  expect(services.mapTiles.readTile).toHaveBeenCalledWith('14/8178/5450', 7);
  expectScript('AQID');

  await pressControl('Zoom in');
  postFromPage('$$register_dom_imperative_handle_props', ['changeZoom']);
  await pressControl('Zoom out');
  expectScript('changeZoom(-1)');
  await pressControl('Show all pins');
  expectScript('"revision":1');

  const { pins } = queryWebView().props.injectedJavaScriptObject.initialProps.props;
  await callAction('onPinsPress', [pins.find(({ label }) => label === 'Fortingall').id]);
  expect(await screen.findByText('Taxus baccata')).toBeOnTheScreen();
});
