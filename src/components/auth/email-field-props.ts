import type { TextInputProps } from '../ui/text-input';

export const EMAIL_FIELD_PROPS = {
  name: 'email',
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const satisfies TextInputProps & { name: string; label: string };
