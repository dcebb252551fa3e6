export {buildServer, type ServerOptions} from './buildServer';
export type {Database} from './database/open';
export type {Mail, Mailer} from './mail/mailer';
export {smtpMailer} from './mail/smtp';
export {openDatabase} from './openDatabase';
