(() => {
  const MIN_HOST_WIDTH = 820;
  const bundlePath = document.currentScript.dataset.bundle;

  async function showBuildError() {
    const response = await fetch(bundlePath);
    const { message } = await response.json();
    const output = document.createElement('pre');
    output.className = 'build-error';
    // eslint-disable-next-line no-control-regex -- Metro colors its messages for a terminal.
    output.textContent = message.replace(/\u001b\[\d+m/g, '');
    document.body.replaceChildren(output);
  }

  const isHostPage = document.documentElement.dataset.page === 'host';
  if (isHostPage && window.innerWidth < MIN_HOST_WIDTH) {
    window.location.replace(`/app${window.location.search}`);
    return;
  }

  const script = document.createElement('script');
  script.src = bundlePath;
  script.onerror = showBuildError;
  document.body.append(script);
})();
