import { setNonce } from 'get-nonce';
import { config as configureZod } from 'zod';

/** Lets Mantine add its <style> elements under the server's content security policy. */
export function getStyleNonce() {
  return document.querySelector('meta[property="csp-nonce"]').nonce;
}

// Mantine's scroll lock reads the nonce from here.
setNonce(getStyleNonce());
// Otherwise zod tries `new Function`, which the policy forbids.
configureZod({ jitless: true });
