interface Request {
  method: string | undefined;
  headers: Record<string, string | undefined>;
  body: Blob | string;
  signal: AbortSignal;
}

/** As much of `fetch` as an upload needs. `fetch` itself tells nothing until it is over. */
export const fetchWithProgress =
  (onProgress: (share: number) => void) =>
  (url: string, { method = 'POST', headers, body, signal }: Request) =>
    new Promise<Response>((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open(method, url);
      for (const [name, value] of Object.entries(headers))
        if (value) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
      request.onload = () =>
        resolve(new Response(request.responseText, { status: request.status }));
      request.onerror = request.onabort = () => reject(new TypeError('The upload was cut off'));
      signal.addEventListener('abort', () => request.abort());
      request.send(body);
    });
