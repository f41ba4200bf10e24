function getPorts() {
  return {
    apiPort: process.env.API_PORT ?? '8000',
    metroPort: process.env.METRO_PORT ?? '8081',
  };
}

module.exports = {getPorts};
