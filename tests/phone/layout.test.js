// Jest lays nothing out. These check what each system is asked for; the phone checklist has the rest.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Platform, processColor, StyleSheet } from 'react-native';
import { space } from '../../data/theme';
import { button, launch, openCamera, startJob, tap } from './app';

const holder = (element, type) =>
  !element || element.type === type ? element : holder(element.parent, type);

const styleOf = (element) => StyleSheet.flatten(element.props.style);

const setFontScale = (fontScale) =>
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));

test('Save rides on the keyboard, and a field and its error stay above Save, in large text too', async () => {
  await launch();
  await setFontScale(1);
  await tap('New job');
  const save = await button('Save');
  expect(holder(holder(save, 'KeyboardStickyView'), 'KeyboardProvider')).toBeTruthy();

  fireEvent(save, 'layout', { nativeEvent: { layout: { height: 150 } } });
  const roomBelowField = () =>
    holder(screen.getByLabelText('Customer name'), 'KeyboardAwareScrollView').props.bottomOffset;
  expect(roomBelowField()).toBeGreaterThan(150 + 20);
  await setFontScale(3);
  expect(roomBelowField()).toBeGreaterThan(150 + 60);
});

test('the caption dialog makes room for the keyboard; the pad stays put, clear of Back', async () => {
  await startJob();
  await openCamera();
  await tap('Caption');
  expect(holder(await button('Use caption'), 'KeyboardAvoidingView')).toBeTruthy();
  await tap('Cancel');
  await tap('Done');

  await tap('Get signature');
  const pad = await screen.findByLabelText('Signature pad');
  for (const mover of ['KeyboardStickyView', 'KeyboardAvoidingView', 'KeyboardAwareScrollView']) {
    expect(holder(pad, mover)).toBeNull();
  }
  const fromEdge = space.gutter + (styleOf(pad).marginHorizontal ?? 0);
  expect(fromEdge).toBeGreaterThanOrEqual(Platform.select({ android: 40, ios: 20 }));
});

test('the shutter’s two sides start alike, since a phone adds a least width to a share', async () => {
  await startJob();
  await openCamera();
  const sideOf = (element) => {
    const { flex, flexGrow = flex, flexBasis = 0, minWidth = 0 } = styleOf(element) ?? {};
    return flexGrow ? [flexGrow, Math.max(flexBasis, minWidth)] : sideOf(element.parent);
  };
  expect(sideOf(await button('Damage'))).toEqual(sideOf(await button('Done')));
});

test('the tap shield has a background, without which Android’s gestures pass through it', async () => {
  await launch();
  fireEvent.press(await button('New job'), { nativeEvent: { pageX: 100, pageY: 100 } });
  const { backgroundColor } = styleOf(screen.getByTestId('tap shield'));
  expect(processColor(backgroundColor)).toBeTruthy();
});
