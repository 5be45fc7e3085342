import { buildChatMessage } from '@/test/factories';
import { type FakeRoutes, type FakeUser, spendCredit } from '@/test/fake-server/fake-user';

function findReading(user: FakeUser, { period, startDate }: Record<string, string>) {
  return (
    user.readings.find((reading) => reading.period === period && reading.startDate === startDate) ??
    null
  );
}

export const assistantRoutes: FakeRoutes = {
  'GET /readings': ({ user, params }) => findReading(user, params),

  'POST /readings': ({ user, body: { regenerate, ...periodId } }) => {
    if (regenerate || !findReading(user, periodId)) {
      spendCredit(user, 'readings');
      const text = `Reading number ${user.readings.length + 1}.`;
      user.readings.unshift({
        ...periodId,
        id: text,
        text,
        createdAt: '2027-01-12T07:10:00Z',
        outdated: false,
      });
    }
    return findReading(user, periodId);
  },

  'GET /chat/messages': ({ user: { chatMessages }, params: { before, limit } }) => {
    const earlier = before
      ? chatMessages.slice(
          0,
          chatMessages.findIndex(({ id }) => id === before),
        )
      : chatMessages;
    return { messages: earlier.slice(-limit), hasMore: earlier.length > limit };
  },

  'POST /chat': ({ user, body }) => {
    const reply = buildChatMessage({
      id: `reply-${body.id}`,
      role: 'assistant',
      text: 'How about **soup**?',
      suggestions: ['The recipe', 'Something else', 'Faster'],
    });
    if (!user.chatMessages.some(({ id }) => id === body.id)) {
      spendCredit(user, 'chats');
      user.chatMessages.push(buildChatMessage(body), reply);
    }
    return reply;
  },

  'POST /chat/messages/:id/report': () => undefined,
};
