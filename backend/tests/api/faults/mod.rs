mod database_outage;
mod process;
