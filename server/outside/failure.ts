/** An outside service said no. `code` is its word or its status, and quotes nothing that was sent. */
export class ServiceFailure extends Error {
  constructor(
    service: string,
    readonly code: string,
  ) {
    super(`${service} answered ${code}`);
    this.name = `${service}Failure`;
  }
}

/** Undefined for a body that is not JSON, such as a proxy's error page. A timeout still throws. */
export async function jsonOf(response: Response): Promise<unknown> {
  const text = await response.text();
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
