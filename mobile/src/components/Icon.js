import { memo } from 'react';
import { Glyph } from '../services/Glyph';
import { colors } from '../theme/theme';

export const Icon = memo(({ name, size = 22, tone = 'muted' }) => (
  <Glyph name={name} size={size} color={colors[tone]} />
));
