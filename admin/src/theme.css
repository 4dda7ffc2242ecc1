@import 'tailwindcss';
@import '@fontsource-variable/inter';

/* The tokens of LOOK.md. Each color holds its light and its dark value, so no class needs a dark: variant. */
@theme {
  --font-sans: 'Inter Variable', system-ui, sans-serif;

  --text-*: initial;
  --text-sm: 0.875rem;
  --text-sm--line-height: 1.125rem;
  --text-base: 0.9375rem;
  --text-base--line-height: 1.25rem;
  --text-lg: 1.0625rem;
  --text-lg--line-height: 1.375rem;
  --text-xl: 1.375rem;
  --text-xl--line-height: 1.75rem;
  --text-2xl: 1.75rem;
  --text-2xl--line-height: 2rem;

  --color-*: initial;
  --color-background: light-dark(#faf9f6, #0f172a);
  --color-surface: light-dark(#ffffff, #1e293b);
  --color-inset: light-dark(#f1f5f9, #273449);
  --color-border: light-dark(#e2e8f0, #334155);
  --color-control: light-dark(#8190a5, #7c8ba1);
  --color-heading: light-dark(#0b1e3f, #f8fafc);
  --color-primary: light-dark(#1e293b, #f1f5f9);
  --color-secondary: light-dark(#475569, #cbd5e1);
  --color-placeholder: light-dark(#64748b, #94a3b8);
  --color-hero: light-dark(#0b1e3f, #18335c);
  --color-hero-inset: light-dark(#18335c, #0b1e3f);
  --color-on-hero: #ffffff;
  --color-hero-secondary: #b8c6dc;
  --color-hero-accent: #ff9a4d;
  --color-accent: #ff6b00;
  --color-on-accent: #0b1e3f;
  --color-link: light-dark(#c2410c, #fda45c);
  --color-accent-tint: light-dark(#ffefeb, #3d2a1e);
  --color-selected: light-dark(#0b1e3f, #cbd5e1);
  --color-on-selected: light-dark(#ffffff, #0b1e3f);
  --color-success: light-dark(#065f46, #6ee7b7);
  --color-success-tint: light-dark(#ecfdf5, #0f3d33);
  --color-info: light-dark(#0369a1, #7dd3fc);
  --color-info-tint: light-dark(#e0f2fe, #12395a);
  --color-warning: light-dark(#92400e, #fcd34d);
  --color-warning-tint: light-dark(#fef3c7, #433212);
  --color-danger: light-dark(#991b1b, #fca5a5);
  --color-danger-tint: light-dark(#fee2e2, #4c1d24);
  --color-progress: light-dark(#059669, #34d399);
  --color-scrim: light-dark(#0b1e3f99, #020617b8);

  --animate-slide: slide 1.4s ease-in-out infinite;
  @keyframes slide {
    from {
      translate: -100%;
    }
    to {
      translate: 300%;
    }
  }
}

@utility text-overline {
  @apply text-sm font-bold tracking-wide text-secondary uppercase;
}

@layer base {
  :root {
    color-scheme: light dark;
    /* Keeps a focused control clear of the sticky page header. */
    scroll-padding-top: 6rem;
  }

  * {
    @apply border-border;
  }

  body {
    @apply bg-background text-base font-medium text-primary antialiased;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-heading;
  }

  button:enabled {
    @apply cursor-pointer;
  }
}

/* In a narrow window the cells of a row wrap, each under its header, so that the row's buttons stay in view. */
@media (width < 48rem) {
  .stacking-table {
    &,
    tbody {
      @apply block;
    }

    thead {
      @apply sr-only;
    }

    tbody tr {
      @apply flex flex-wrap gap-x-5 gap-y-1.5 px-5 py-3;
    }

    td {
      @apply size-auto max-w-full min-w-0 p-0 text-left first:w-full empty:hidden;
    }

    td[data-label]::before {
      @apply block text-sm font-medium text-secondary content-[attr(data-label)_/_''];
    }

    td + td:not([data-label]) {
      @apply ml-auto self-end;
    }
  }
}
