import { Inject, Injectable, Logger } from '@nestjs/common';
import { z } from 'zod';
import { describeError } from '../../common/describe-error.js';
import { isStorableText } from '../../common/storable-text.js';
import { CONFIG, type Config } from '../../config/config.js';

const MAX_RESPONSE_BYTES = 64 * 1024;
const MAX_TEXT_LENGTH = 6000;
const MAX_COMPLETION_TOKENS = 900;

export interface ChatMessage {
  role: 'system' | 'user';
  content: string;
}

const choiceSchema = z.object({
  // An answer that `max_tokens` cut short may lack the exception to the rule that it states.
  finish_reason: z
    .string()
    .nullish()
    .refine((reason) => reason !== 'length'),
  message: z.object({
    content: z
      .string()
      // A server that does not parse a model's reasoning leaves it in the content.
      .transform((content) => content.replace(/^[^]*<\/think>/, ''))
      .pipe(z.string().trim().min(1).max(MAX_TEXT_LENGTH).refine(isStorableText)),
  }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

class ModelResponseError extends Error {
  constructor(readonly code: string) {
    super(`The model server's response is unusable: ${code}`);
  }
}

async function readCappedBody(body: AsyncIterable<Uint8Array>): Promise<string> {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) throw new ModelResponseError('response_too_large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/** Calls the operator's model server through the chat-completions protocol. */
@Injectable()
export class ChatCompletionsClient {
  private readonly logger = new Logger(ChatCompletionsClient.name);

  constructor(@Inject(CONFIG) private readonly config: Config) {}

  get isConfigured(): boolean {
    return this.config.ASSISTANT_MODEL_URL !== undefined;
  }

  /** Returns null, and logs the cause, when the server fails, times out or sends an unusable response. */
  async completeChat(messages: ChatMessage[]): Promise<string | null> {
    try {
      const response = await this.sendRequest(messages);
      const body = response.body ? await readCappedBody(response.body) : '';
      if (!response.ok) throw new ModelResponseError(`http_${response.status}`);
      const result = completionSchema.safeParse(JSON.parse(body));
      if (!result.success) throw new ModelResponseError(`invalid_${result.error.issues[0]?.path.join('.')}`);
      return result.data.choices[0].message.content;
    } catch (error) {
      this.logger.warn({ event: 'assistant_model_failed', ...describeError(error) });
      return null;
    }
  }

  private sendRequest(messages: ChatMessage[]): Promise<Response> {
    const { ASSISTANT_MODEL_URL: baseUrl = '', ASSISTANT_MODEL_NAME: model } = this.config;
    const { ASSISTANT_MODEL_API_KEY: apiKey, ASSISTANT_MODEL_TIMEOUT_SECONDS: timeoutSeconds } = this.config;
    return fetch(`${baseUrl.replace(/\/+$/, '')}/chat/completions`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...(apiKey && { Authorization: `Bearer ${apiKey}` }) },
      body: JSON.stringify({ model, messages, stream: false, temperature: 0, max_tokens: MAX_COMPLETION_TOKENS }),
      // The user's consent covers the configured server only.
      redirect: 'error',
      signal: AbortSignal.timeout(Math.ceil(timeoutSeconds * 1000)),
    });
  }
}
