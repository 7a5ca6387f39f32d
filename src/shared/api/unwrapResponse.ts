import { ApiError, errorBodySchema } from './ApiError';

type ApiResult<Data> = { data?: Data; error?: unknown; response: Response };

/** Resolves to the response's data, or rejects with an `ApiError`. */
export async function unwrapResponse<Data>(
  request: Promise<ApiResult<Data>>,
): Promise<Data> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    // A parse error quotes the body, which must not reach a crash report.
    throw cause instanceof ApiError ? cause : new ApiError('unknown');
  });
  if (!response.ok) {
    const code = errorBodySchema.safeParse(error).data?.code ?? 'unknown';
    throw new ApiError(code, response.status);
  }
  return data as Data;
}
