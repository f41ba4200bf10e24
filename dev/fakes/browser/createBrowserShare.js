const NOTICE_DURATION_MS = 2500;
const NOTICE_STYLE = `position: fixed; inset: auto 16px 96px; padding: 12px;
  border-radius: 12px; background: #000c; color: #fff; pointer-events: none;
  font: 13px Figtree-Medium; overflow-wrap: anywhere`;

function showShareNotice(url) {
  const notice = document.createElement('div');
  notice.textContent = `A phone opens the share sheet here: ${url}`;
  notice.style = NOTICE_STYLE;
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}

function downloadFile({path, mimeType}, text) {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(new Blob([text], {type: mimeType})),
    download: path.split('/').pop(),
  }).click();
}

/** Extend the recording `share` fake with effects that a developer can see. */
export function createBrowserShare(share, device) {
  return {
    async shareLink(link) {
      await share.shareLink(link);
      showShareNotice(link.url);
    },
    async shareFile(file) {
      await share.shareFile(file);
      downloadFile(file, device.files[file.path]);
    },
  };
}
