import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import MapView, { Marker } from 'react-native-maps';
import { createFakeServices, pressControl } from '../test/renderApp';
import { renderWithFinds } from '../test/renderWithFinds';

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

describe('with a Maps key', () => {
  beforeEach(() => setHasMapsKey(true));

  it('draws image markers on a Google map, and opens the Find behind one', async () => {
    await renderWithFinds('Map', [KEW_OAK, KEW_OAK, FORTINGALL_YEW]);
    await emitMapReady();
    expect(screen.UNSAFE_getByType(MapView).props.provider).toBe('google');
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
    fireEvent(map, 'regionChangeComplete', { nativeEvent: { region } });
    expect(screen.getByLabelText(/^Pin:.*Neighbour/)).toBeOnTheScreen();

    await pressControl('Group of 2 finds');
    expect(await screen.findAllByTestId('find-row')).toHaveLength(2);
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
    fireEvent(screen.getByTestId('active-pin'), 'dragEnd', {
      nativeEvent: { coordinate: { latitude: 52.1, longitude: -1.1 } },
    });
    await pressControl('Use this position');
    await pressControl('Save');
    await screen.findByText('Changes saved');
    expect(readStoredFinds()).toMatchObject([{ lat: 52.1, lng: -1.1, positionSource: 'user' }]);
  });
});

it('without a Maps key, draws the bundled outline with working clusters and pins', async () => {
  setHasMapsKey(false);
  await renderWithFinds('Map', [KEW_OAK, { label: 'Neighbour', lat: 51.479, lng: -0.295 }, FORTINGALL_YEW]);
  const map = await screen.findByTestId('outline-map');
  await act(async () => fireEvent(map, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } }));
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  expect(screen.UNSAFE_getAllByProps({ content: 'London' })).not.toHaveLength(0);

  await pressControl('Group of 2 finds');
  await pressControl('Zoom out');
  await pressControl(/^Pin:.*Neighbour/);
  expect(await screen.findByLabelText('Open find')).toBeOnTheScreen();
});
