// Tests get ports of their own, so that they can run beside `npm run dev`.
if (!process.argv.includes('--attach')) {
  process.env.HAIHO_PORT_OFFSET = String(Number(process.env.HAIHO_PORT_OFFSET ?? 0) + 1000);
}
