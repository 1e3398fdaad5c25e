import { Glyph } from '../../../services/Glyph';

export const ColourDot = ({ colour }) => <Glyph name="circle" size={20} color={colour} />;
