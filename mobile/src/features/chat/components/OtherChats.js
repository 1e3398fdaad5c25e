import { DAY, SECOND } from '@pigeon-race/rules';
import { useSelector } from 'react-redux';
import { Notice } from '../../../components';
import { useResource } from '../../../store/useResource';
import { selectSession } from '../../accounts/accountsSlice';
import { useFromNow } from '../../time/useNow';
import { clubChats, raceMessages, selectWritten } from '../chatSlice';
import { useInForeground } from '../useInForeground';

const POLL_MS = 15 * SECOND;
// On a new phone every old chat is unread.
const NEWS_LASTS_DAYS = 7;

/** A chat's messages load only while it is open, so those that are held have been shown. */
const isUnread = (state, { raceId, messageId }) =>
  !raceMessages.select(state, raceId)?.items.some(({ id }) => id === messageId);

/** Points to one other race that has new messages, or else unsent ones of mine. */
export const OtherChats = ({ clubId, races, raceId, onOpen }) => {
  const { data } = useResource(clubChats, clubId, { pollMs: POLL_MS, enabled: useInForeground() });
  const myId = useSelector(selectSession).userId;
  const since = useFromNow((now) => (Math.floor(now / DAY) - NEWS_LASTS_DAYS) * DAY);
  const otherRaceOf = (messages) =>
    messages
      .filter((message) => message.raceId !== raceId)
      .map((message) => races.find(({ id }) => id === message.raceId))
      .find(Boolean);

  const news = data?.items.filter(({ userId, sentAt }) => userId !== myId && sentAt >= since) ?? [];
  const unread = useSelector((state) => otherRaceOf(news.filter((last) => isUnread(state, last))));
  const unsent = otherRaceOf(
    useSelector(selectWritten).filter(({ userId, number }) => userId === myId && !number),
  );
  const race = unread ?? unsent;
  return (
    race && (
      <Notice
        tone={unread ? 'info' : 'warning'}
        icon="chat-alert-outline"
        message={`${unread ? 'New' : 'Unsent'} messages in ${race.name}`}
        action={{ title: 'Open', onPress: () => onOpen(race.id) }}
      />
    )
  );
};
