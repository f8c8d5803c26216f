import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RECAP_GRADIENTS } from '../../src/constants/theme';
import { advanceTime, press, pressInSheet } from '../support/renderApp';
import { renderRecap, renderSummary } from '../support/renderSummary';

const WITH_HIDDEN = { includeHiddenElements: true };
const getPager = () => screen.getByTestId('pager-view');
const getCards = () => screen.getAllByTestId('recap-card', WITH_HIDDEN);
const swipeTo = pageIndex => fireEvent(getPager(), 'swipe', pageIndex);

function getContrastWithWhite(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(digits => {
    const value = parseInt(digits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 1.05 / (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05);
}

describe('cards', () => {
  test('are three for one entry', async () => {
    await renderRecap({ entries: [{ start: '08:00', end: '09:00' }] });

    expect(screen.getByLabelText('Thẻ 1 trên 3')).toBeOnTheScreen();
  });

  test('show the selected week', async () => {
    await renderSummary();
    await press('Tuần', 'radio');
    await press('Tạo recap');

    swipeTo(4);

    expect(screen.getByText('22:00 Thứ Tư – 06:00 Thứ Năm')).toBeOnTheScreen();
  });

  test('advance with the arrow', async () => {
    await renderRecap();

    await press('Thẻ sau');

    expect(screen.getByText('69% thời gian từ đầu ngày')).toBeOnTheScreen();
  });

  test('show no notes', async () => {
    await renderRecap();

    expect(screen.queryByText(/Chốt ngân sách/, WITH_HIDDEN)).toBeNull();
  });

  test('ignore the font scale', async () => {
    await renderRecap();

    const texts = getCards().flatMap(card => card.findAllByType(Text));

    expect(new Set(texts.map(text => text.props.allowFontScaling))).toEqual(
      new Set([false]),
    );
  });

  test('are opaque native views of a fixed size on a small screen', async () => {
    await renderRecap();

    fireEvent(getPager(), 'layout', {
      nativeEvent: { layout: { width: 320, height: 360 } },
    });

    const [card] = getCards();
    expect(card).toHaveProp('collapsable', false);
    expect(card).toHaveStyle({
      width: 540,
      height: 960,
      backgroundColor: '#173f27',
    });
  });

  test.each(Object.values(RECAP_GRADIENTS).flat())(
    'have readable white text on %s',
    color => {
      expect(getContrastWithWhite(color)).toBeGreaterThanOrEqual(4.5);
    },
  );
});

describe('saving', () => {
  test('stores the current card at 1080 × 1920 px and confirms', async () => {
    const { platform } = await renderRecap();
    swipeTo(1);

    await press('Lưu ảnh');

    const [uri] = platform.photoLibrary.savedUris;
    expect(uri).toMatch(/nhip-ngay-day-2027-01-14-total\.png$/);
    expect(platform.fileSystem.files.get(uri)).toBe('PNG 1080x1920');
    expect(screen.getByText('Đã lưu ảnh vào thư viện')).toBeOnTheScreen();
  });

  test('waits for a swipe to end', async () => {
    const { platform } = await renderRecap();
    fireEvent(getPager(), 'pageScrollStateChanged', {
      nativeEvent: { pageScrollState: 'settling' },
    });
    await press('Lưu ảnh');

    swipeTo(3);
    await advanceTime();

    expect(platform.photoLibrary.savedUris).toEqual([
      expect.stringMatching(/groups\.png$/),
    ]);
  });

  test('stores one image for a double tap', async () => {
    const { platform } = await renderRecap();

    fireEvent.press(screen.getByRole('button', { name: 'Lưu ảnh' }));
    await press('Lưu ảnh');

    expect(platform.photoLibrary.savedUris).toHaveLength(1);
  });

  test('succeeds once permission is granted', async () => {
    const { platform } = await renderRecap();
    platform.photoLibrary.saveImage.mockResolvedValueOnce('denied');
    await press('Lưu ảnh');
    await pressInSheet('Để sau');

    await press('Lưu ảnh');

    expect(platform.photoLibrary.savedUris).toHaveLength(1);
  });
});

test('sharing hands over the PNG without a confirmation', async () => {
  const { platform } = await renderRecap();

  await press('Chia sẻ');

  expect(platform.shareSheet.sharedFiles).toMatchObject([
    { mimeType: 'image/png', text: 'PNG 1080x1920' },
  ]);
  expect(screen.queryByText(/^Đã lưu|^Không/)).toBeNull();
});

test.each([
  ['imageCapture', 'capturePng', 'Lưu ảnh', /^Không lưu được ảnh/],
  ['photoLibrary', 'saveImage', 'Lưu ảnh', /^Không lưu được ảnh/],
  ['shareSheet', 'shareFile', 'Chia sẻ', /^Không chia sẻ được ảnh/],
])(
  'a failure of %s.%s shows a toast',
  async (adapter, method, label, message) => {
    const { platform } = await renderRecap();
    platform[adapter][method].mockRejectedValueOnce(new Error('I/O error'));

    await press(label);

    expect(screen.getByText(message)).toBeOnTheScreen();
  },
);
