<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacy – Tickover</title>
    <link rel="icon" href="/favicon.ico" />
    <style>
      :root {
        color-scheme: light dark;
        background: #f5f4f0;
        color: #11181c;
        --accent: #086a8a;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          background: #1a1a1a;
          color: #ecedee;
          --accent: #4db8d9;
        }
      }
      body {
        max-width: 40rem;
        margin: 0 auto;
        padding: 2rem 1.25rem 4rem;
        font:
          1rem/1.55 -apple-system,
          system-ui,
          sans-serif;
      }
      h1 {
        margin: 1rem 0 0.5rem;
        font-size: 1.625rem;
      }
      h2 {
        margin-top: 2rem;
        padding-bottom: 0.375rem;
        border-bottom: 1px solid var(--accent);
        font-size: 1.125rem;
      }
      li {
        margin: 0.375rem 0;
      }
      a {
        color: var(--accent);
      }
    </style>
  </head>
  <body>
    <main>
      <img src="/icons/icon-192.png" alt="" width="52" height="52" />
      <h1>Privacy</h1>
      <p>
        Tickover has no adverts, analytics, tracking or cookies. It never asks for your location,
        contacts or photos. What is stored, and where, depends on where you keep your tasks.
      </p>

      <h2>On this device</h2>
      <ul>
        <li>
          Your tasks, notes, groups and settings stay on your phone. There is no account, and the
          app makes no network requests.
        </li>
        <li>
          Reminders are scheduled by the phone itself. They show the task's description, also on the
          lock screen if your phone's settings allow that.
        </li>
        <li>Addresses are looked up, and maps are drawn, from data inside the app.</li>
        <li>
          Your phone's own backup, to iCloud or Google, includes your tasks if you have turned it
          on.
        </li>
        <li>Deleting the app deletes its data from the phone.</li>
      </ul>

      <h2>On the web</h2>
      <p>The Tickover server stores:</p>
      <ul>
        <li>your email address, and a one-way hash of your password;</li>
        <li>
          your tasks, notes and groups. They are not end-to-end encrypted, so the people who run the
          server could read them;
        </li>
        <li>
          your time zone, language and reminder settings, and a record of the reminders that were
          sent;
        </li>
        <li>a one-way hash of each sign-in's token and of each password reset code;</li>
        <li>
          short-lived counts of sign-ins, sign-ups and emails, by a hash of the email address,
          account or IP address, to limit abuse;
        </li>
        <li>
          a log of requests with their time, path and IP address. The log holds no task text,
          password or token.
        </li>
      </ul>
      <p>
        When you delete a task, its content is erased. Only its ID and the time are kept, so that
        your other devices delete it too.
      </p>
      <p>
        When you tap an address in your notes, that address is sent to the Tickover server to be
        looked up. It goes to no map provider, and the look-up is not recorded.
      </p>
      <p>
        Reminders, password reset codes and the exports that you ask for are sent by email, so they
        pass through the server's mail provider and the recipient's.
      </p>
      <p>
        Your phone or browser keeps a copy of your list so that it works offline. Signing out
        removes that copy, except for changes that have not been sent yet. Your sign-in is never
        restored to another phone from a backup.
      </p>

      <h2>Other apps</h2>
      <p>
        Files that you import are read on your device. Data goes to another app only when you
        choose: by sharing a file, opening a link, or opening an address in your maps app.
      </p>

      <h2>Your choices</h2>
      <ul>
        <li>Export or back up your whole list in Settings.</li>
        <li>Turn reminder emails off in Settings, or with the link in any reminder.</li>
        <li>
          Delete your account in Settings, under Account, in the app or
          <a href="/">in a browser</a>. This erases the account and its list from the server's
          database at once. Backups of the database can hold them until those backups expire.
        </li>
      </ul>
    </main>
  </body>
</html>
