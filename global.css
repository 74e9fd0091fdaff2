@import "tailwindcss";
@import "uniwind";

@theme {
  /* React Native selects a weight by family name. src/lib/fonts.ts loads these files. */
  --font-serif: "Newsreader_500Medium";
  --font-serif-regular: "Newsreader_400Regular";
  --font-serif-italic: "Newsreader_400Regular_Italic";

  --radius-lg: 10px;
  --radius-xl: 14px;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #ffffff;
      --color-foreground: #171717;
      --color-primary: #171717;
      --color-primary-foreground: #ffffff;
      --color-card: #f6f5f2;
      --color-elevated: #ffffff;
      --color-muted: #efede8;
      --color-muted-foreground: #68655f;
      --color-border: #e5e3de;
      --color-accent: #9e3b26;
      --color-destructive: #b91c1c;
      --color-scrim: #0000008c;
      --color-scrim-foreground: #ffffff;
      --color-prairie: #8f5a0c;
      --color-usonian: #2f6690;
      --color-organic: #2f7050;
    }

    @variant dark {
      --color-background: #121212;
      --color-foreground: #fafafa;
      --color-primary: #fafafa;
      --color-primary-foreground: #171717;
      --color-card: #1c1c1c;
      --color-elevated: #1c1c1c;
      --color-muted: #2a2a2a;
      --color-muted-foreground: #a3a19c;
      --color-border: #2f2f2f;
      --color-accent: #e8836a;
      --color-destructive: #f87171;
      --color-scrim: #000000a6;
      --color-scrim-foreground: #ffffff;
      --color-prairie: #e5b15a;
      --color-usonian: #84b6dc;
      --color-organic: #7fc29b;
    }
  }
}
