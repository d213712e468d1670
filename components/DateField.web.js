import { useState } from 'react';
import FieldFrame, { inputText } from './FieldFrame';

const DateField = ({ label, value, onChange, error }) => {
  const [isFocused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} isFocused={isFocused}>
      <input
        type="date"
        aria-label={label}
        max="9999-12-31"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={style}
      />
    </FieldFrame>
  );
};

const style = { ...inputText, border: 0, outline: 0, background: 'none', fontFamily: 'system-ui' };

export default DateField;
