// Preloaded into the Firebase CLI. It reuses idle connections to its function processes, which close them after 5 s,
// and a request that meets such a close fails with ECONNRESET.
const http = require('node:http');

http.globalAgent = new http.Agent({ keepAlive: false });
