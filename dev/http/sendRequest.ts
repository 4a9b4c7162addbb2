/** `fetch`, with an error that says what to do when nothing is listening. */
export async function sendRequest(
  url: string,
  options: RequestInit,
): Promise<Response> {
  try {
    return await fetch(url, options);
  } catch (cause) {
    throw new Error(
      `No response from ${new URL(url).origin}. Start the server with "npm run dev" or "npm run dev:backend".`,
      { cause },
    );
  }
}
