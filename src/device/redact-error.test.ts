import { redactError } from './redact-error';

const FRAME = '    at sendMessage (address at index.android.bundle:1:2345)';

function buildError(name: string, message: string) {
  return Object.assign(new Error(message), { name, stack: `${name}: ${message}\n${FRAME}` });
}

it('keeps only the class name and stack frames', () => {
  const error = redactError(buildError('TypeError', 'DOB 01/02/1940'));

  expect([error.name, error.message, error.stack]).toEqual(['TypeError', 'TypeError', `TypeError\n${FRAME}`]);
});

it('removes a message line that resembles a stack frame', () => {
  expect(redactError(buildError('Error', 'Mrs. Diaz fell\n  at home 10:30:00')).stack).toBe(`Error\n${FRAME}`);
});

it('replaces a name that is not a class name', () => {
  expect(redactError(buildError('Maria Diaz', 'failed')).stack).toBe(`Error\n${FRAME}`);
});

it('drops the cause and custom properties', () => {
  const error = redactError(Object.assign(new Error('failed', { cause: 'secret' }), { token: 'secret' }));

  expect(error).not.toHaveProperty('cause');
  expect(error).not.toHaveProperty('token');
});

it('does not serialize a thrown value that is not an error', () => {
  expect(redactError('DOB 01/02/1940').message).toBe('NonErrorValue');
});
