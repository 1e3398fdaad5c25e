import { Card, Row, StatusPill, Text } from '../../../components';
import { clockCheck, PERMISSION_CHECKS, placeCheck, storageCheck } from '../checks';
import {
  useCameraPermission,
  useFreeBytes,
  useLiveStamp,
  useLocationPermission,
} from '../usePhoneState';
import { AllowAction, CheckRow } from './CheckRow';

const READY = { label: 'Ready', icon: 'check', tone: 'good' };
const NOT_READY = { label: 'Needs a look', icon: 'alert-outline', tone: 'warning' };

const permissionRow = (name, permission) => ({
  name,
  check: PERMISSION_CHECKS[name][permission.state],
  permission: permission.state !== 'granted' && permission,
});

/** Whether a bird clocked now, here, on this phone would come out clean, and what to do if not. */
export const Readiness = ({ race }) => {
  const camera = useCameraPermission();
  const location = useLocationPermission();
  const freeBytes = useFreeBytes();
  const { stamp, fix, inTouch } = useLiveStamp();

  const rows = [
    permissionRow('camera', camera),
    location.state === 'granted'
      ? { name: 'location', check: placeCheck(fix, race.birds[0].loft, race.liberation) }
      : permissionRow('location', location),
    { name: 'clock', check: clockCheck(stamp, inTouch) },
    { name: 'storage', check: freeBytes !== null && storageCheck(freeBytes) },
  ];
  const known = rows.filter(({ check }) => check);
  const isReady = rows.every(({ check }) => check?.tone === 'good');

  return (
    <Card>
      <Row spread wrap>
        <Text variant="heading">This phone</Text>
        <StatusPill {...(isReady ? READY : NOT_READY)} />
      </Row>
      {known.map(({ name, check, permission }) => (
        <CheckRow key={name} check={check}>
          {permission && <AllowAction name={name} permission={permission} kind="secondary" />}
        </CheckRow>
      ))}
    </Card>
  );
};
