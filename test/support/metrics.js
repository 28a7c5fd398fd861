/** Returns the value of `stillwell_<series>` on the metrics listener at `port`. */
export const readMetric = async (port, series) => {
  const response = await fetch(`http://127.0.0.1:${port}/metrics`);
  const line = (await response.text())
    .split('\n')
    .find(text => text.startsWith(`stillwell_${series} `));
  return Number(line.split(' ')[1]);
};
