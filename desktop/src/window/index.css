@import "tailwindcss";
@import "@fontsource-variable/inter";
@import "@fontsource-variable/jetbrains-mono";
@import "sonner/dist/styles.css";
@config "./tailwind.config.ts";

@theme {
  --font-sans: "Inter Variable", system-ui, sans-serif;
  --font-mono: "JetBrains Mono Variable", ui-monospace, monospace;
  --text-small: 0.8125rem;
  --text-small--line-height: 1.25rem;
  --text-title: 0.9375rem;
  --text-title--line-height: 1.375rem;
  --breakpoint-wide: 57.5rem;
}

@layer base {
  :root {
    color-scheme: light dark;
  }

  * {
    @apply border-border outline-offset-2 outline-accent-text focus-visible:outline-2;
  }

  body {
    @apply min-h-dvh bg-page bg-fixed text-sm text-foreground antialiased;
    background-image:
      radial-gradient(48rem 28rem at 100% 0%, rgb(var(--accent) / 0.13), transparent),
      radial-gradient(40rem 28rem at 0% 100%, rgb(var(--accent) / 0.07), transparent);
  }
}

.toasts[data-sonner-toaster][data-sonner-theme] {
  --normal-bg: rgb(var(--card));
  --normal-border: rgb(var(--border));
  --normal-text: rgb(var(--foreground));
  --border-radius: 1rem;
  font-family: inherit;
  overflow-wrap: anywhere;
}
