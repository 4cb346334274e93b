/**
 * What a member sees after Submit: the server's outcome, or the kind of failure. A greeting puts
 * them on the tablet's list, as the screens do.
 */
export const submit = (client, { phoneE164 }, signal) =>
  client.attemptCheckIn({ phoneE164 }, signal).then(
    (reply) => {
      if (reply.outcome === 'ok') client.addToRoster(reply);
      return reply;
    },
    (error) => ({ failure: error.kind ?? error.message }),
  );
