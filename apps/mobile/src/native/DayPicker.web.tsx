import type { ReactElement } from 'react';
import { radius, size, space, typeScale, useColors, WEB_FONT } from '../design';
import type { DayPickerProps } from './DayPicker.types';

export function DayPicker({
  onChange,
  value,
  min,
  max,
  onBlur,
  ...labels
}: DayPickerProps & { 'aria-invalid'?: boolean; 'aria-describedby'?: string }): ReactElement {
  const colors = useColors();
  return (
    <input
      type="date"
      value={value}
      min={min}
      // Without a maximum, browsers take six-digit years.
      max={max ?? '9999-12-31'}
      onChange={(event) => onChange(event.target.value)}
      onBlur={onBlur}
      aria-label={labels['aria-label']}
      aria-invalid={labels['aria-invalid']}
      aria-describedby={labels['aria-describedby']}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: size.touch,
        padding: `0 ${space.md}px`,
        border: 0,
        borderRadius: radius.control,
        background: 'none',
        color: colors.text,
        fontFamily: WEB_FONT,
        fontSize: typeScale.body.fontSize,
      }}
    />
  );
}
