import { callService, createServiceError, fetchJson } from '../http/httpClient.js';

/** A client of the chat-completions protocol. Returns null when `baseUrl` or `model` is not set. */
export function createChatClient({ baseUrl, model, apiKey, timeoutMs }) {
  if (!baseUrl || !model) {
    return null;
  }

  async function requestCompletion({ messages, schemaName, schema }) {
    const { choices } = await fetchJson(`${baseUrl.replace(/\/$/, '')}/chat/completions`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(apiKey && { authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify({
        model,
        messages,
        temperature: 0,
        store: false,
        response_format: {
          type: 'json_schema',
          json_schema: { name: schemaName, strict: true, schema },
        },
      }),
      timeoutMs,
    });
    if (choices[0].finish_reason !== 'stop') {
      throw createServiceError('finish_reason is not "stop"');
    }
    return JSON.parse(choices[0].message.content ?? '');
  }

  return {
    /** Resolves to the model's parsed JSON. It is untrusted: the caller validates it. */
    requestJson: (request) => callService('chat completion', () => requestCompletion(request)),
  };
}
