import which from 'which';

const DEFAULT_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromium() {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : DEFAULT_COMMANDS;
  const path = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path)
    throw new Error(
      `Chromium was not found (tried ${commands.join(', ')}). Set CHROMIUM_PATH to its executable.`,
    );
  return path;
}

const DISABLED_FEATURES = [
  // Chromium renders its own address bar as web pages, which costs over a second of CPU per browser context.
  'InitialWebUI,PreloadTopChromeWebUI,WebUIOmniboxAimPopup,WebUIOmniboxPopup',
  // A test has one origin, so the process that Chromium starts in advance for another is never used.
  'SpareRendererForSitePerProcess',
  // The flag replaces Playwright's, so these repeat its defaults: first the features that use the network.
  'AimEnabled,LensOverlay,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch',
  'HttpsFirstBalancedModeAutoEnable,HttpsUpgrades,PaintHolding,ThirdPartyStoragePartitioning',
  'AvoidCorsURLLoaderRestartOnRedirect,AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose',
];

export function buildLaunchOptions(extraArgs: string[] = []) {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      `--disable-features=${DISABLED_FEATURES.join()}`,
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      ...extraArgs,
    ],
  };
}
