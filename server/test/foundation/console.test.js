import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createConsoleRouter } from '../../src/http/consoleRouter.js';
import { handleError, handleUnknownRoute } from '../../src/middleware/errorHandler.js';

async function serveConsole({ isBuilt = true } = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'redlane-console-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  if (isBuilt) {
    await mkdir(path.join(directory, 'assets'));
    await writeFile(path.join(directory, 'index.html'), '<meta nonce="CSP_NONCE">');
    await writeFile(path.join(directory, 'track.html'), '<title>Tracking</title>');
    await writeFile(path.join(directory, 'assets/main-1a2b.js'), '');
  }
  return supertest(express().use(createConsoleRouter(directory), handleUnknownRoute, handleError));
}

describe('the web console', () => {
  it("answers a page's path with the nonce of its policy", async () => {
    const response = await (await serveConsole()).get('/reservations/42');

    const [, nonce] = /nonce="(.+)"/.exec(response.text);
    expect(response.headers['content-security-policy']).toContain(`style-src 'self' 'nonce-${nonce}'`);
  });

  it('allows no inline code and no other origin', async () => {
    const response = await (await serveConsole()).get('/');

    expect(response.headers['content-security-policy']).toMatch(
      /^default-src 'none'(?!.*(unsafe|https?:|\*))/,
    );
  });

  it('serves the tracking page, which no search engine may index', async () => {
    const response = await (await serveConsole()).get('/track');

    expect([response.text, response.headers['x-robots-tag']]).toEqual(['<title>Tracking</title>', 'noindex']);
  });

  it('lets a browser keep an asset', async () => {
    const response = await (await serveConsole()).get('/assets/main-1a2b.js');

    expect(response.headers['cache-control']).toContain('immutable');
  });

  it.each(['/api/unknown', '/assets/missing.js'])('answers 404 for %s', async (url) => {
    expect((await (await serveConsole()).get(url)).status).toBe(404);
  });

  it('names the build command when it is not built', async () => {
    const response = await (await serveConsole({ isBuilt: false })).get('/');

    expect(response.body.message).toContain('npm run build');
  });
});
