export const errands = {
  hardMessage: {
    cues: 'apolog*, say sorry, hard+message, difficult+message, awkward, hard+email, difficult+email, difficult+conversation, hard+conversation, say no, complain*, confront, resign*, ask+raise, break up',
    steps: [
      'Open a blank note, not the chat',
      'Write the one thing you want them to know',
      'Add a kind first line',
      'Read it aloud once',
      'Copy it over and send it',
    ],
  },
  thanks: {
    cues: 'thank*, birthday+card, write+card*',
    steps: [
      'Write their name at the top',
      'Say one thing that made you glad',
      'Add a warm last line',
      'Send it on its way',
    ],
  },
  catchUp: {
    cues: 'catch up with, call+mom, call+mum, call+dad, call+grandma, call+grandpa, call+sister, call+brother, call+friend*, call+parents, reach out',
    steps: [
      'Find their name in your phone',
      'Think of one thing to tell or ask',
      'Get comfy, or put on your shoes',
      'Call, and say how long you have',
    ],
  },
  inbox: {
    cues: 'inbox, emails, unread',
    steps: [
      'Open the inbox and just look',
      'Archive five that need nothing',
      'Answer the easiest one',
      'Mark three for later, and close it',
    ],
  },
  call: {
    cues: 'call, calls, ring up, voicemail*, telephone',
    steps: [
      'Find the number',
      'Jot down your first sentence',
      'Put what they may ask for beside you',
      'Take a breath and dial',
      'Note what was agreed',
    ],
  },
  message: {
    cues: 'email, e mail, reply, respond, text, message*, write to, get back to, rsvp',
    steps: [
      'Open the conversation',
      'Write the main point in one rough line',
      'Add a hello and a goodbye',
      'Read it once and send it',
    ],
  },
  cancel: {
    cues: 'cancel*, unsubscribe',
    steps: [
      'Open their site or app',
      'Sign in, or reset the password',
      'Look under Account for the way out',
      'Follow it to the end and keep the confirmation',
    ],
  },
  sendBack: {
    cues: 'return, returns, refund, send back',
    steps: [
      'Put the thing by the door',
      'Find the order or the receipt',
      'Look up how they take it back',
      'Pack it up',
      'Drop it off',
    ],
  },
  parcel: {
    cues: 'parcel*, package*, post office, ship, mail+letter, post+letter',
    steps: [
      'Put what you’re sending on the table',
      'Find an envelope or a box',
      'Write the address',
      'Leave it with your keys',
      'Drop it off',
    ],
  },
  gift: {
    cues: 'gift*, present for, presents, birthday+present',
    steps: [
      'Write down three things they like',
      'Decide roughly what to spend',
      'Look for ten minutes',
      'Take the first good one',
    ],
  },
  groceries: {
    cues: 'grocer*, supermarket, food shop*, shopping list',
    steps: [
      'Take a photo of the open fridge',
      'List five things you need',
      'Put bags by the door',
      'Go, or order online',
      'Put the cold things away',
    ],
  },
  buy: {
    cues: 'buy, order, purchase, shop for, shopping',
    steps: [
      'Write down exactly what you need',
      'Choose one shop to look in',
      'Compare three at most',
      'Get the one that’s good enough',
    ],
  },
  tax: {
    cues: 'tax, taxes, tax return*, self assessment',
    steps: [
      'Make one folder and name it Tax',
      'Look up the due date and write it down',
      'Put one document in the folder',
      'List the papers still to find',
      'Sign in, or get the form',
      'Fill in just your name and details',
    ],
  },
  invoice: {
    cues: 'send+invoice*, write+invoice*, invoicing, invoice+client*, timesheet*',
    steps: [
      'Open the last one you sent',
      'Make a copy and change the date',
      'List the work, roughly',
      'Check the figures once',
      'Send it',
    ],
  },
  bill: {
    cues: 'bill, bills, pay, rent, payment*, invoice*',
    steps: [
      'Find the bill',
      'Look at just the amount and the date',
      'Open the place where you pay',
      'Fill in the details and check them',
      'Put the confirmation somewhere safe',
    ],
  },
  budget: {
    cues: 'budget*, finances, bank statement*, spending',
    steps: [
      'Get a drink and sit somewhere nice',
      'Open your account and only look',
      'Write down what comes in each month',
      'Write down three regular costs',
      'Note one thing to look at next time',
    ],
  },
  expenses: {
    cues: 'expense*, receipts, reimburs*, claim',
    steps: [
      'Find one receipt',
      'Gather the others in one spot',
      'Take a photo of each',
      'Enter the first one',
      'Enter the rest and send it',
    ],
  },
  renew: {
    cues: 'renew*, passport, licence, license, visa, id card',
    steps: [
      'Find the current one and check its date',
      'Open the official page',
      'List what they ask for',
      'Gather the first thing on the list',
      'Start the form, or book a time',
    ],
  },
  prescription: {
    cues: 'prescription*, refill, pharmacy, chemist',
    steps: [
      'Find the box or the prescription',
      'Look up the pharmacy’s number or app',
      'Ask for what you need',
      'Choose when you’ll collect it',
    ],
  },
  appointment: {
    cues: 'appointment*, dentist, doctor*, gp, vet, haircut, optician, checkup, check up',
    steps: [
      'Find their number or booking page',
      'Pick two times that would suit you',
      'Write one line on what it’s for',
      'Book it',
      'Put it in your calendar',
    ],
  },
  post: {
    cues: 'open+mail, open+post, open+letter*, sort+mail, envelopes',
    steps: [
      'Put the envelopes in one pile',
      'Take out the adverts',
      'Open just the top one',
      'Make two piles: to do and to keep',
      'Add one to-do as a task',
    ],
  },
  job: {
    cues: 'cv, resume, cover letter, job, jobs, internship*',
    steps: [
      'Open the advert or your last CV',
      'Note three things they’re looking for',
      'Write a rough line on each',
      'Tidy it for ten minutes',
      'Send it, or choose when you will',
    ],
  },
  form: {
    cues: 'form, forms, application*, apply for, register, registration, sign up, paperwork, fill in, fill out, insurance',
    steps: [
      'Open the form',
      'Fill in your name and address',
      'Answer the easy questions',
      'List what you need to look up',
      'Fill the gaps and send it',
    ],
  },
  papers: {
    cues: 'papers, filing, documents, scan',
    steps: [
      'Bring the papers to one table',
      'Take the top five',
      'Keep, act on or recycle each',
      'Put the keepers in one folder',
    ],
  },
};
