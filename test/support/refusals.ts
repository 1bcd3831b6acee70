/** Resolves to the error code with which `call` is refused, or to null when it succeeds. */
export async function getRefusalCode(call) {
  try {
    await call;
    return null;
  } catch (error) {
    if (error.name === 'AppError') {
      return error.details.code;
    }
    throw error;
  }
}
