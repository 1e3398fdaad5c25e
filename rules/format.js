import { HOUR, MINUTE, SECOND } from './time.js';

/** Groups the same way on every phone, so that flags and PDFs read alike everywhere. */
export const formatCount = (whole) => String(whole).replace(/\B(?=(\d{3})+$)/g, ',');

/** Rounds up, so that a value just over a limit never reads as on it. */
export const formatMetres = (metres) => `${formatCount(Math.ceil(metres))} m`;

export const formatVelocity = (velocityMpm) => velocityMpm.toFixed(3);

/** "1 h 20 min 0.047 s", leaving out the parts that are zero. */
export const formatDuration = (ms) => {
  const size = Math.abs(ms);
  const parts = [
    [Math.floor(size / HOUR), 'h'],
    [Math.floor((size % HOUR) / MINUTE), 'min'],
    [(size % MINUTE) / SECOND, 's'],
  ].filter(([amount]) => amount > 0);
  return parts.map((part) => part.join(' ')).join(' ') || '0 s';
};

export const formatPosition = ({ lat, lng }) => `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
