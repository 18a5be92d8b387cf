import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

const SIZES = {
  figure: 'font-heavy text-[28px] leading-[34px]',
  title: 'font-heavy text-[24px] leading-[30px]',
  headline: 'font-heavy text-[20px] leading-[26px]',
  subtitle: 'font-strong text-[17px] leading-[22px]',
  strong: 'font-strong text-[15px] leading-[21px]',
  body: 'font-regular text-[15px] leading-[21px]',
  label: 'font-strong text-[13px] leading-[18px]',
  small: 'font-regular text-[13px] leading-[18px]',
  chip: 'font-strong text-[12px] leading-[18px]',
  tiny: 'font-mid text-[11px] leading-[15px]',
};
const TONES = {
  ink: 'text-ink',
  'ink-soft': 'text-ink-soft',
  'action-ink': 'text-action-ink',
  'on-action': 'text-on-action',
  'good-ink': 'text-good-ink',
  'caution-ink': 'text-caution-ink',
  'danger-ink': 'text-danger-ink',
  surface: 'text-surface',
};
export type Tone = keyof typeof TONES;

interface TxtProps extends TextProps {
  size?: keyof typeof SIZES;
  tone?: Tone;
}

export function Txt({
  size = 'body',
  tone = 'ink',
  className = '',
  ...props
}: TxtProps): ReactElement {
  return <Text className={`${SIZES[size]} ${TONES[tone]} ${className}`} {...props} />;
}

/** Secondary text. */
export function Hint(props: TxtProps): ReactElement {
  return <Txt size="small" tone="ink-soft" {...props} />;
}
