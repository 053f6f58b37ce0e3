import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeTimePicker } from '@/services/time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker() {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<NativeTimePicker label="Arriving" minute={630} {...handlers} />);
  return handlers;
}

const PICKED_DATE = new Date(2001, 0, 15, 17, 45);

if (Platform.OS === 'ios') {
  it('shows the minute on the wheel as a wall-clock time', () => {
    renderPicker();

    expect(screen.getByLabelText('Arriving').props.value.toTimeString()).toMatch(/^10:30/);
  });

  it('reports each turn of the wheel as a minute', () => {
    const { onChange } = renderPicker();

    fireEvent(screen.getByLabelText('Arriving'), 'valueChange', {}, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith(1065);
  });
} else {
  const getDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];

  it('opens the dialog once, however often it renders', () => {
    renderPicker();

    screen.rerender(
      <NativeTimePicker label="Arriving" minute={630} onChange={jest.fn()} onClose={jest.fn()} />,
    );

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the confirmed time and closes', () => {
    const { onChange, onClose } = renderPicker();

    getDialog().onValueChange({ nativeEvent: { timestamp: 0, utcOffset: 0 } }, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith(1065);
    expect(onClose).toHaveBeenCalled();
  });

  it('closes without a change when the dialog is dismissed', () => {
    const { onChange, onClose } = renderPicker();

    getDialog().onDismiss();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalled();
  });
}
