// `npm run dev`. The simulator is written like the app, so it needs Babel.
require('@babel/register');

const { startDevelopment } = require('./server/startDevelopment');

startDevelopment(process.argv.slice(2), process.env).catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Stop what uses it, or set PORT to a free port.`
      : error.message,
  );
  process.exit(1);
});
