const VISIBLE_DURATION_MS = 8000;

/** Shows what a phone's operating system would, above the app. */
export function showSystemBanner(title, message) {
  const heading = document.createElement('small');
  heading.textContent = `${title} · mô phỏng`;

  const banner = document.createElement('div');
  banner.className = 'system-banner';
  banner.dataset.testid = 'system-banner';
  banner.setAttribute('role', 'status');
  banner.append(heading, message);
  banner.addEventListener('click', () => banner.remove());

  document.body.append(banner);
  setTimeout(() => banner.remove(), VISIBLE_DURATION_MS);
}
