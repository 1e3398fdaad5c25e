import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import { CameraView } from '../../src/services/camera';
import { DateTimeInput } from '../../src/services/DateTimeInput';
import { hashPhoto, keepPhoto } from '../../src/services/files';
import { Glyph } from '../../src/services/Glyph';
import { keepAwake } from '../../src/services/keepAwake';
import { KeyboardScroll } from '../../src/services/KeyboardScroll';
import { holdReserve } from '../../src/services/reserve';
import { SelectInput } from '../../src/services/SelectInput';
import { TileMap } from '../../src/services/TileMap';
import { phone } from '../device';
import { pickDateTime, pickOption } from '../device/pickers';

jest.mock('../../src/services/config', () => ({ mapboxToken: 'pk.sample' }));

beforeEach(phone.reset);

describe('the camera', () => {
  const openCamera = (props) => {
    const camera = {
      ref: createRef(),
      onReady: jest.fn(),
      onInterrupted: jest.fn(),
      onError: jest.fn(),
      ...props,
    };
    render(<CameraView {...camera} />);
    return camera;
  };

  test('fires the shutter once, before the photo is written', async () => {
    const { ref, onReady } = openCamera();
    const filesAtShutter = [];
    await ref.current.takePhoto(() => filesAtShutter.push(phone.files.size));
    expect(onReady).toHaveBeenCalled();
    expect(filesAtShutter).toEqual([0]);
  });

  test('takes a different photo each time, also after a spell in the background', async () => {
    const { ref } = openCamera();
    await keepPhoto(await ref.current.takePhoto(() => {}), 'first');
    act(() => phone.background());
    act(() => phone.foreground());
    await keepPhoto(await ref.current.takePhoto(() => {}), 'second');
    expect(await hashPhoto('first')).not.toBe(await hashPhoto('second'));
  });

  test('says when it is interrupted, and when it is ready again', () => {
    const { onReady, onInterrupted, onError } = openCamera();
    act(phone.interruptCamera);
    expect(onInterrupted).toHaveBeenCalledTimes(1);
    act(phone.resumeCamera);
    expect(onReady.mock.calls).toEqual([[{ hasTorch: true }], [{ hasTorch: true }]]);
    expect(onError).not.toHaveBeenCalled();
  });

  test('lights the torch, again after a call or a spell in the background, and puts it out', () => {
    const camera = openCamera({ torch: true });
    const lit = [phone.torchOn];
    for (const step of ['interruptCamera', 'resumeCamera', 'background', 'foreground']) {
      act(phone[step]);
      lit.push(phone.torchOn);
    }
    screen.rerender(<CameraView {...camera} torch={false} />);
    expect([...lit, phone.torchOn]).toEqual([true, false, true, false, true, false]);
  });

  test('works without a torch', async () => {
    phone.hasTorch = false;
    const { ref, onReady, onError } = openCamera({ torch: true });
    await ref.current.takePhoto(() => {});
    expect(onReady).toHaveBeenCalledWith({ hasTorch: false });
    expect(onError).not.toHaveBeenCalled();
  });

  test('focuses where it is tapped, and zooms', () => {
    openCamera();
    fireEvent(screen.getByTestId('camera'), 'touchEnd');
    expect(phone.focusTaps).toBe(1);
    expect(screen.UNSAFE_getByProps({ enableNativeZoomGesture: true })).toBeTruthy();
  });

  test('keeps the time of the first exposure when the disk is full', async () => {
    const { ref } = openCamera();
    await holdReserve();
    phone.fillDisk();
    const freeAtShutter = [];
    await keepPhoto(await ref.current.takePhoto(() => freeAtShutter.push(phone.freeBytes())), 'a');
    expect(freeAtShutter).toEqual([0]);
    expect(phone.files.size).toBe(1);
  });

  test('gives no time when it fails', async () => {
    phone.cameraBroken = true;
    const { ref, onError } = openCamera();
    const onShutter = jest.fn();
    await expect(ref.current.takePhoto(onShutter)).rejects.toThrow();
    expect(onError).toHaveBeenCalled();
    expect(onShutter).not.toHaveBeenCalled();
  });
});

test('the screen stays on until the last that wants it has let go', () => {
  const [race, camera] = [keepAwake(), keepAwake()];
  camera();
  expect(phone.screenKeptOn).toBe(true);
  race();
  expect(phone.screenKeptOn).toBe(false);
});

test('a picked time is a whole minute, whatever second the picker opened on', async () => {
  const release = new Date(2027, 2, 7, 7, 0).getTime();
  const onChange = jest.fn();
  render(
    <DateTimeInput label="Start" value={release - 99_999_999} onChange={onChange}>
      <Text>Start</Text>
    </DateTimeInput>,
  );
  await pickDateTime('Start', release + 42_000);
  expect(onChange.mock.calls).toEqual([[release]]);
});

test('a select reports what the user chose, and nothing when its props change', async () => {
  const onChange = jest.fn();
  const select = (value) => (
    <SelectInput
      label="Sex"
      value={value}
      options={['Cock', 'Hen'].map((label) => ({ label, value: label.toLowerCase() }))}
      onChange={onChange}
    >
      <Text>Sex</Text>
    </SelectInput>
  );
  render(select(null));
  screen.rerender(select('cock'));
  await pickOption('Sex', 'Hen');
  expect(onChange.mock.calls).toEqual([['hen']]);
});

test('the map waits for its token, and turns Mapbox coordinates round', async () => {
  const onPick = jest.fn();
  const pins = [{ id: 'loft', lat: 13, lng: 80, label: 'Loft', color: 'yellow' }];
  render(<TileMap pins={pins} onPick={onPick} onFail={() => {}} />);
  const map = await screen.findByTestId('tile map');
  expect(screen.getByTestId('map pin').props.coordinate).toEqual([80, 13]);
  fireEvent.press(map, { geometry: { coordinates: [81, 14] } });
  expect(onPick).toHaveBeenCalledWith({ lat: 14, lng: 81 });
});

test('an icon is drawn, but hidden from screen readers', () => {
  render(
    <KeyboardScroll>
      <Glyph name="bird" />
    </KeyboardScroll>,
  );
  expect(screen.queryByText(/./u)).toBeNull();
  expect(screen.getByText(/./u, { includeHiddenElements: true })).toBeTruthy();
});
