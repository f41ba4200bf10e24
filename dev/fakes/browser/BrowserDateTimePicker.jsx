import {FakeDateTimePicker} from '../FakeDateTimePicker';

const INPUT_STYLE = {margin: '0 20px 20px', padding: 12, fontSize: 16};

function DateTimeInput({onChangeText, ...inputProps}) {
  return (
    <input
      type="datetime-local"
      style={INPUT_STYLE}
      onChange={event => onChangeText(event.target.value)}
      {...inputProps}
    />
  );
}

export function BrowserDateTimePicker(pickerProps) {
  return <FakeDateTimePicker {...pickerProps} Input={DateTimeInput} />;
}
