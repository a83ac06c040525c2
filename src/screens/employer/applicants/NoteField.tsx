import type { ComponentProps } from 'react';

import { limits } from '../../../api/limits';
import { TextField } from '../../../components/TextField';

export function NoteField(props: ComponentProps<typeof TextField>) {
  return (
    <TextField
      isOptional
      multiline
      maxLength={limits.Note.maxLength}
      {...props}
    />
  );
}
