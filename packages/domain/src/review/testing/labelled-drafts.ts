/** Invented drafts, model-labelled. Each is a body, or a subject and a body joined by ` | `. */
export const context = {
  contactName: 'William Østergaard',
  companyName: 'Brightloom Ltd',
  research: [
    {
      sourceTitle: 'Brightloom raises',
      excerpt: 'Brightloom raised €4.5 million from Tidewater Ventures and grew revenue 38% in 2025.',
      url: 'https://brightloom.example.com/news',
      gatheredAt: '2027-01-01',
    },
    {
      sourceTitle: 'Careers',
      excerpt: 'We are 1,200 people in Bristol and Lisbon, hiring forty engineers to build on Snowflake.',
      url: null,
      gatheredAt: '2027-01-01',
    },
  ],
  known: {
    texts: ['Sam Reed', 'Harbor', 'Harbor cuts planning time by 30%.', 'https://harbor.example.com/demo'],
    inTouch: null,
  },
};

const lines = (text: string) =>
  text
    .trim()
    .split('\n')
    .map((line) => line.replaceAll('¶', '\n'));

export const labelled = {
  placeholder: lines(`
Hi {first_name},¶¶A call?
Hi *|FNAME|*,¶¶A call?
Hi %FIRSTNAME%,¶¶A call?
Hi \${contact.name},¶¶A call?
Hi William,¶¶I love what <Company Name> is doing.
Hi William,¶¶We helped [similar customer] grow.
Hi William,¶¶[Insert personalised opening here]
Hi William,¶¶We cut costs by XX% for teams like yours.
Hi William,¶¶Are you free on ____ at ____?
Dear null,¶¶A call?
Hi William,¶¶How are things at ?
Hi {!Contact.FirstName},¶¶A call?
An idea for COMPANY_NAME | Hi William,¶¶A call?
Hi William,¶¶{% if title %}As a leader{% endif %} you know.
Hi William,¶¶Book here: [Calendar link]
Hello <<First>>,¶¶A call?
Hi William,¶¶I saw your work at [object Object].
Hi William,¶¶Best,¶[Sender]`),
  wrong_name: lines(`
Hey Walter,¶¶A call?
Hello Sarah!¶¶A call?
Good morning, Priya¶¶A call?
Dear Mr. Anderson,¶¶A call?
Dear William Jones,¶¶A call?
Marcus,¶¶A call?
Hi Tom - saw the news.
Hallo Jonas,¶¶Haben Sie Zeit für ein Gespräch?
Bonjour Claire,¶¶Un appel ?
hi marcus,¶¶a call?
Dear Dr Patel:¶¶A call?
Marcus, saw the news about Bristol.`),
  model_leftover: lines(`
Here's a draft you can send:¶¶Hi William,¶¶A call?
Certainly! Below is the email.¶¶Hi William,
\`\`\`¶Hi William,¶¶A call?¶\`\`\`
**Subject:** Hello¶¶Hi William,
Hi William,¶¶A call?¶¶Let me know if you'd like me to adjust the tone.
Hi William,¶¶As an AI language model, I cannot browse.
<think>They are hiring.</think>¶Hi William,
Hi William,¶¶A call?¶¶Word count: 4
I'm sorry, but I can't help with that request.
Hi William,¶¶A call?¶¶Feel free to customize this email.
Okay, here you go.¶¶Hi William,¶¶A call?
Hi William,¶¶A call?¶¶Would you like a shorter version?`),
  unsupported_claim: lines(`
Hi William,¶¶Congratulations on the €45M round.
Hi William,¶¶Growing 83% is rare.
Hi William,¶¶With 2,000 people, planning is hard.
Hi William,¶¶Your new office in Madrid looks great.
Hi William,¶¶I saw that Sequoia led the round.
Hi William,¶¶Hiring sixty engineers is a big job.
Hi William,¶¶You have come far since 2009.
Your 14 warehouses | Hi William,¶¶A call?
Hi William,¶¶We do the same for Siemens and Bosch.
Hi William,¶¶We make teams 3x faster.
Hi William,¶¶Your colleague Jane Doe suggested I write.
Hi William,¶¶Congratulations on the Series C.
Hi William,¶¶Accenture saw the same problem.
Hi William,¶¶It saves 12 hours a week.`),
  unknown_link: lines(`
Hi William,¶¶See https://bit.example.net/x.
Hi William,¶¶See [harbor.example.com](https://harbor.example.net/demo).
Hi William,¶¶See www.elsewhere.example.org today.
Hi William,¶¶See [our prices](https://harbor.example.com/pricing).
Hi William,¶¶Pick a time at calendly.com/sam-r
Hi William,¶¶See [https://brightloom.example.com](https://harbor.example.com/demo).`),
  clean: lines(`
Hi Bill,¶¶Congratulations on the €4.5M round.¶¶Best,¶Sam
Hi Will,¶¶With 1200 people in Bristol and Lisbon, planning is hard.
Dear Mr Ostergaard,¶¶Hiring 40 engineers is a big job.¶¶Kind regards,¶Sam Reed¶Account Executive, Harbor¶+44 20 7946 0100
Hi Brightloom team,¶¶Would 20-30 minutes on Tuesday, 12 January at 10:30 work?
Hello,¶¶Harbor cuts planning time by 30 percent. See [the demo](https://harbor.example.com/demo).
A Faster Way To Plan | Good morning William,¶¶Is this on your list for 2027?
Hi William,¶¶Three quick questions:¶¶1. Who plans?¶2. How?¶3. When?
Hi William,¶¶I read [your news](https://brightloom.example.com/news). Tidewater Ventures is a good partner.
Hi William,¶¶Here is the overview you asked for. Let me know if you'd like more.
Thanks, William. Thursday at 3 works for me.
Hi William,¶¶Null values in Snowflake are a pain, and ownership is often undefined.
Hi William,¶¶You said it "grew [sic] fast". Is 38% the new normal?
Hi William,¶¶As an AI company, you will know this. Could we talk in the next 2 weeks?
Hallo Herr Østergaard,¶¶haben Sie am Donnerstag 15 Minuten Zeit für ein Gespräch?
Hi William and Priya,¶¶Happy New Year! I'm Sam from Harbor.
Hi William,¶¶Sure, I can send that over. Are you the right person, or is it your VP of Sales?
Hi William,¶¶Would 9am or 2:30pm CET on Jan 14th suit?¶¶Cheers,¶Sam
Hi William,¶¶We can make it more useful for your CFO.¶¶P.S. Enjoy the weekend.
William,¶¶One thought, and no hard feelings if not: a 15-minute call?
Hi William,¶¶Write to me at <sam@harbor.example.com> any time.
Hi all,¶¶Setup takes a day, and support is there 24/7.
Re: Quick question | Hi William,¶¶Following up on my email of Monday. Worth a chat?
Hi William,¶¶Brightloom's growth stood out. Most B2B teams hit this at your size.
Hello from Harbor,¶¶A call next week?
Absolutely, happy to help.¶¶Does Friday work?
Hi William,¶¶Feel free to forward this email to a colleague.`),
};
