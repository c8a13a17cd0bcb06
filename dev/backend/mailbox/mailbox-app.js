import express from 'express';
import { renderMailboxPage } from './mailbox-page.js';

/** Returns an Express app that shows `messages` (oldest first) as a page and as JSON. */
export function createMailboxApp({ messages, resetSignInLimits }) {
  const app = express();
  app.get('/', ({ query }, response) => {
    const selectedIndex = Number(query.message ?? messages.length - 1);
    response.send(renderMailboxPage(messages, selectedIndex));
  });
  app.post('/reset-limits', async (request, response) => {
    await resetSignInLimits();
    response.redirect('/');
  });
  app.get('/api/count', (request, response) => {
    response.json(messages.length);
  });
  app.get('/api/messages', ({ query }, response) => {
    response.json(messages.filter(message => message.to === query.to));
  });
  return app;
}
