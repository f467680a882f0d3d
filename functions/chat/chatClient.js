import { AppError } from '../../core/errors/appError.js';

/**
 * A client of the chat-completions protocol. Returns null when `baseUrl` or `model` is not set.
 * Error messages never include request or response content.
 */
export function createChatClient({ baseUrl, model, apiKey, timeoutMs }) {
  if (!baseUrl || !model) {
    return null;
  }

  async function postCompletion(body) {
    const response = await fetch(`${baseUrl.replace(/\/$/, '')}/chat/completions`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(apiKey && { authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify(body),
      // A redirect would send the user's content to a host that the operator did not configure.
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      throw new AppError('serviceUnavailable', `chat completion returned HTTP ${response.status}`);
    }
    return response.json();
  }

  /** Returns the model's parsed JSON. It is untrusted: the caller validates it. */
  async function requestJson({ messages, schemaName, schema }) {
    try {
      const { choices } = await postCompletion({
        model,
        messages,
        temperature: 0,
        store: false,
        response_format: {
          type: 'json_schema',
          json_schema: { name: schemaName, strict: true, schema },
        },
      });
      if (choices[0].finish_reason !== 'stop') {
        throw new AppError('serviceUnavailable', 'chat completion finish_reason is not "stop"');
      }
      return JSON.parse(choices[0].message.content ?? '');
    } catch (error) {
      throw error instanceof AppError
        ? error
        : new AppError('serviceUnavailable', `chat completion failed with ${error.name}`);
    }
  }

  return { requestJson };
}
